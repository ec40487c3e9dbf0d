import type { Statement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMilestoneRoute } from '../../agreements/routes';
import { SPACING } from '../../constants/theme';
import type { MilestoneProps } from '../milestones/milestone-loader';
import { Text } from '../ui';
import { EvidenceThumbnail } from './evidence-thumbnail';

export function StatementBody({
  agreement,
  milestone,
  statement,
}: MilestoneProps & { statement: Statement }): ReactNode {
  const milestoneRoute = getMilestoneRoute(agreement.id, milestone.index);
  return (
    <>
      <Text selectable>{statement.text}</Text>
      {statement.evidence.length > 0 && (
        <View style={styles.grid}>
          {statement.evidence.map((evidence) => (
            <View key={evidence.id} style={styles.cell}>
              <EvidenceThumbnail
                evidence={evidence}
                onPress={() => router.navigate(`${milestoneRoute}/evidence/${evidence.id}`)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
});
