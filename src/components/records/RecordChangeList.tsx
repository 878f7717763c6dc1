import type { RecordChange } from '@swathline/domain';
import { View } from 'react-native';
import { AppText, Column } from '../ui';

export function RecordChangeList({ changes }: { changes: RecordChange[] }) {
  return (
    <Column gap="sm">
      {changes.map(({ label, before, after }, index) => (
        <View key={index} accessible>
          <AppText variant="label">{`${label}: ${after}`}</AppText>
          <AppText variant="detail" color="muted">{`Was: ${before}`}</AppText>
        </View>
      ))}
    </Column>
  );
}
