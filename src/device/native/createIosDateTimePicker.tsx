import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import type { DateTimePicker, DateTimePickerProps } from '../system';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** The iOS picker is a plain view, so the dialog around it is ours. */
export function createIosDateTimePicker(
  PickerView: typeof NativeDateTimePicker,
): DateTimePicker {
  return function IosDateTimePicker({
    mode,
    title,
    value,
    isDark,
    onConfirm,
    onDismiss,
  }: DateTimePickerProps) {
    const { colors } = useTheme();
    const [date, setDate] = useState(() => parsePickerValue(mode, value));
    return (
      <Modal
        transparent
        animationType="fade"
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        onRequestClose={onDismiss}
      >
        <View
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
          onAccessibilityEscape={onDismiss}
        >
          <Pressable
            accessible={false}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="titleMedium" style={styles.title}>
                {title}
              </Text>
              <PickerView
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={date}
                themeVariant={isDark ? 'dark' : 'light'}
                accentColor={colors.primary}
                onValueChange={(_event, selectedDate) => setDate(selectedDate)}
              />
            </ScrollView>
            <View style={styles.actions}>
              <Button contentStyle={styles.button} onPress={onDismiss}>
                Cancel
              </Button>
              <Button
                mode="contained"
                contentStyle={styles.button}
                onPress={() => onConfirm(formatPickerValue(mode, date))}
              >
                Done
              </Button>
            </View>
          </View>
        </View>
      </Modal>
    );
  };
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: 352,
    maxWidth: '100%',
    maxHeight: '88%',
    borderRadius: 16,
    overflow: 'hidden',
  },
  content: { alignItems: 'center' },
  title: { alignSelf: 'stretch', paddingHorizontal: 16, paddingTop: 16 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
  },
  button: { minHeight: 44 },
});
