import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../theme';
import { AppText, Button, Card, Column, NoticeBanner, Row } from '../ui';
import { describeEditorStatus } from './describeEditorStatus';
import type { FieldEditor } from './useFieldEditor';

export function EditorStatusCard({ editor }: { editor: FieldEditor }) {
  const { problem, hasTriedSave } = editor;
  const { title, hint, actions = [] } = describeEditorStatus(editor);
  return (
    <>
      {problem && (
        <NoticeBanner
          isFloating
          tone="danger"
          title={hasTriedSave ? 'Not saved' : undefined}
          message={problem.message}
        />
      )}
      {(!problem || actions.length > 0) && (
        <Card isFloating style={styles.card}>
          <Row canWrap justify="flex-end">
            <Column
              role="status"
              gap="none"
              justify="center"
              style={styles.texts}
            >
              {title ? <AppText variant="heading">{title}</AppText> : null}
              <AppText variant="detail" color="secondary">
                {hint}
              </AppText>
            </Column>
            {actions.length > 0 && (
              <Row canWrap style={styles.actions}>
                {actions.map(action => (
                  <Button
                    key={action.label}
                    variant="outlined"
                    style={styles.action}
                    {...action}
                  />
                ))}
              </Row>
            )}
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  texts: { flexGrow: 100, flexBasis: 150, minHeight: SIZES.touchTarget },
  actions: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1 },
});
