import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/theme/ThemeScope';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { SignInHero } from './SignInHero';

/** The hero takes the height that the form and the keyboard leave. */
export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, surfaceStyle]}
    >
      <StatusBar style="light" />
      <ThemeScope filled>
        <SignInHero />
      </ThemeScope>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, surfaceStyle]}
        contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    flexGrow: 0,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  form: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xl },
});
