import type { ReactNode } from 'react';
import { AgreementDetail } from '../../../../src/components/agreements/agreement-detail';
import { AgreementLoader } from '../../../../src/components/agreements/agreement-loader';

export default function AgreementScreen(): ReactNode {
  return <AgreementLoader>{(loaded) => <AgreementDetail {...loaded} />}</AgreementLoader>;
}
