import { CompanyFields } from '../../components/account/CompanyFields';
import { NameAndPhoneFields } from '../../components/account/NameAndPhoneFields';
import { phoneHintByRole } from '../../components/account/phoneHints';
import { ServiceAreaFields } from '../../components/account/ServiceAreaFields';
import { SignOutButton } from '../../components/account/SignOutButton';
import { RoleCards } from '../../components/auth/RoleCards';
import { useRoleSetupForm } from '../../components/auth/useRoleSetupForm';
import { ConnectionStrip } from '../../components/data/ConnectionStrip';
import { SendButton } from '../../components/data/SendButton';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { FormError } from '../../components/ui/FormError';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Stack } from '../../components/ui/Stack';

export function RoleSetupScreen() {
  const { form, isSaving, errorMessage } = useRoleSetupForm();
  const { role } = form.values;
  return (
    <Screen
      title="Set up your account"
      background="surface"
      gap="xxl"
      trailing={<SignOutButton />}
      banner={<ConnectionStrip />}
      footer={
        <>
          <FormError form={form} message={errorMessage} />
          <SendButton label="Create account" isLoading={isSaving} onPress={form.submitForm} />
        </>
      }
    >
      <Stack>
        <RoleCards value={role} onChange={(value) => void form.setFieldValue('role', value)} />
        <FieldMessage hint="An account keeps its role, so this can’t be changed later." />
      </Stack>
      <Stack>
        <SectionHeader title="About you" />
        <NameAndPhoneFields form={form} isOwnDetails phoneHint={phoneHintByRole[role]} />
      </Stack>
      {role === 'operator' && (
        <>
          <Stack>
            <SectionHeader title="Your company" />
            <CompanyFields form={form} />
            <FieldMessage hint="We check these before you can send quotes." />
          </Stack>
          <Stack>
            <ServiceAreaFields form={form} />
          </Stack>
        </>
      )}
    </Screen>
  );
}
