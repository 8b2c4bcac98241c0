import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxStyles, Labelled } from '@/components/form/labelled';
import { BareInput, TextBox } from '@/components/form/text-box';
import { GlyphButton } from '@/components/ui/glyph-button';
import { size, space } from '@/src/lib/theme';

export function EmailBox(props: Omit<ComponentProps<typeof TextBox>, 'label'>): ReactElement {
  return (
    <TextBox
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}

interface PasswordBoxProps {
  label: string;
  /** A password that is being chosen. */
  fresh?: boolean;
  value: string | undefined;
  onChange: (text: string) => void;
  error?: string;
  onSubmit?: () => void;
}

export function PasswordBox({ label, fresh, value = '', onChange, error, onSubmit }: PasswordBoxProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Labelled label={label} error={error} hint={fresh ? 'At least 8 characters' : undefined}>
      <View style={styles.frame}>
        <BareInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={fresh ? 'new-password' : 'current-password'}
          style={[boxStyles.box, boxStyles.text, styles.input, error ? boxStyles.invalid : null]}
        />
        <View style={styles.eye}>
          <GlyphButton
            icon={shown ? EyeOff : Eye}
            label={shown ? 'Hide typing' : 'Show typing'}
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingRight: size.tap + space.xs },
  eye: { position: 'absolute', right: space.xs },
});
