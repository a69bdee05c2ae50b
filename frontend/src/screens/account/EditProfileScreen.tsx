import { formatPhone, getFieldErrors, personalDetailsSchema } from '@farelane/domain';

import { NameAndPhoneFields } from '../../components/account/NameAndPhoneFields';
import { personDraftSchema } from '../../components/account/personDraftSchema';
import { phoneHintByRole } from '../../components/account/phoneHints';
import { SendButton } from '../../components/data/SendButton';
import { StackScreen } from '../../components/data/StackScreen';
import { Avatar } from '../../components/ui/Avatar';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { Stack } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { savePersonalDetails } from '../../services/profileWrites';
import { showToast } from '../../store/toastStore';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const user = useUser();
  const save = useAction(savePersonalDetails);
  const form = useDraftForm({
    draftKey: 'personalDetails',
    draftSchema: personDraftSchema,
    initialValues: { name: user.name, phone: formatPhone(user.phone) },
    validate: (values) => getFieldErrors(personalDetailsSchema, values),
    onSubmit: async (values) => {
      const { isOk } = await save.run({ userId: user.id, ...personalDetailsSchema.parse(values) });
      if (!isOk) return false;
      showToast({ title: 'Your details are saved', tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
      return true;
    },
  });

  return (
    <StackScreen
      title="Your details"
      background="surface"
      footer={<SendButton label="Save" isLoading={save.isPending} onPress={form.submitForm} />}
    >
      <Stack align="center" padding="md">
        <Avatar name={form.values.name} size={88} />
      </Stack>
      <NameAndPhoneFields
        form={form}
        isOwnDetails
        phoneHint={`${phoneHintByRole[user.role]} Changing it doesn’t change how you sign in.`}
      />
      <ErrorBanner message={save.errorMessage} />
    </StackScreen>
  );
}
