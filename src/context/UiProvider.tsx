import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { KeyboardAvoidingRoot, ToastProvider } from '../components/ui';
import { ThemeProvider, useTheme } from '../theme';
import { ReducedMotionProvider } from './ReducedMotionContext';
import { useAppServices } from './SessionContext';

export function UiProvider({ children }: { children: ReactNode }) {
  const { preferences } = useAppServices();
  const themeMode = useStore(preferences.store, ({ theme }) => theme);
  return (
    <PaperProvider>
      <ThemeProvider mode={themeMode}>
        <ThemedStatusBar />
        <ReducedMotionProvider>
          <KeyboardAvoidingRoot>
            <ToastProvider>{children}</ToastProvider>
          </KeyboardAvoidingRoot>
        </ReducedMotionProvider>
      </ThemeProvider>
    </PaperProvider>
  );
}

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
