import { useState, type ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import type { Holding } from '../../utils/holdings';
import { AssetIcon, Chip, ListRow, RowGroup, Sheet } from '../ui';

interface AssetPickerProps {
  holdings: Holding[];
  selected: Holding;
  onSelect: (assetId: string) => void;
}

export function AssetPicker({ holdings, selected, onSelect }: AssetPickerProps): ReactNode {
  const { formatAmount } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { code } = selected.asset;

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={`Change asset, now ${code}`}
        text={code}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Pay with">
        <RowGroup>
          {holdings.map(({ asset, available }) => (
            <ListRow
              key={asset.id}
              leading={<AssetIcon code={asset.code} />}
              title={asset.name}
              subtitle={`${formatAmount(available, asset.code)} available`}
              isSelected={asset.id === selected.assetId}
              onPress={() => {
                setIsOpen(false);
                onSelect(asset.id);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
