import { getFieldErrors, identifierSchema, limits } from '@farelane/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { ConnectionStrip } from '../../components/data/ConnectionStrip';
import { SendButton } from '../../components/data/SendButton';
import { WelcomeIllustration } from '../../components/illustrations/WelcomeIllustration';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/routes';

/** On a shorter screen the tagline would push the field’s message under the button. */
const MIN_TAGLINE_SCREEN_HEIGHT = 620;

const draftSchema = z.object({ identifier: z.string() });
const formSchema = z.object({ identifier: identifierSchema });

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const hasTagline = useWindowDimensions().height >= MIN_TAGLINE_SCREEN_HEIGHT;
  const codeRequest = useCodeRequest();
  const form = useDraftForm({
    draftKey: 'signIn',
    draftSchema,
    initialValues: { identifier: '' },
    validate: (values) => getFieldErrors(formSchema, values),
    onSubmit: async (values) => {
      const result = await codeRequest.run(formSchema.parse(values).identifier);
      if (result.isOk) navigation.navigate('VerifyCode', result.output);
      return result.isOk;
    },
  });

  return (
    <Screen
      background="surface"
      gap="xl"
      hero={<WelcomeIllustration />}
      footer={
        <>
          <ConnectionStrip isFloating />
          <SendButton
            label="Continue"
            isLoading={codeRequest.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Stack gap="sm" style={styles.promise}>
        <Text variant="hero" role="heading">
          Name your price.{'\n'}Choose your cab.
        </Text>
        {hasTagline && (
          <Text color="secondaryText">Travel operators quote. You pick the best.</Text>
        )}
      </Stack>
      {/* The e-mail keyboard also has digits and "+", and `username` autofills either kind. */}
      <FormTextField
        form={form}
        name="identifier"
        label="Phone number or email"
        icon="person-outline"
        placeholder="Enter phone or email"
        hint={`We’ll send you a ${limits.signInCodeLength}-digit code to sign in.`}
        error={codeRequest.errorMessage}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChange={codeRequest.reset}
        onSubmitEditing={() => void form.submitForm()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ promise: { flexGrow: 1 } });
