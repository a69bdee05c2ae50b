import { formatPhone, limits } from '@farelane/domain';

import { ResendButton } from '../../components/auth/ResendButton';
import { SendButton } from '../../components/data/SendButton';
import { StackScreen } from '../../components/data/StackScreen';
import { CodeInput } from '../../components/ui/CodeInput';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useCodeEntry } from '../../hooks/useCodeEntry';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import type { ScreenProps } from '../../navigation/routes';
import { getResendAt } from '../../store/signInStore';
import { showToast } from '../../store/toastStore';

export function VerifyCodeScreen(props: ScreenProps<'VerifyCode'>) {
  // A new code starts with empty boxes and no error.
  return <ChallengeView key={props.route.params.challengeId} {...props} />;
}

function ChallengeView({ navigation, route: { params: challenge } }: ScreenProps<'VerifyCode'>) {
  const { identifier, challengeId } = challenge;
  const isPhone = identifier.channel === 'phone';
  const entry = useCodeEntry(challengeId);
  const codeRequest = useCodeRequest();

  async function resendCode(): Promise<void> {
    const result = await codeRequest.run(identifier);
    if (!result.isOk) return;
    navigation.setParams(result.output);
    showToast({ title: 'We sent you a new code', tone: 'success' });
  }

  return (
    <StackScreen
      title="Enter your code"
      background="surface"
      gap="lg"
      footer={
        <>
          <ResendButton
            resendAt={getResendAt(challenge)}
            isPrimary={entry.needsNewCode}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
          {entry.needsNewCode ? null : (
            <SendButton
              label="Sign in"
              isLoading={entry.isVerifying}
              isDisabled={!entry.isComplete}
              onPress={() => void entry.submitCode(entry.code)}
            />
          )}
        </>
      }
    >
      <ListGroup variant="plain">
        <ListRow
          icon={isPhone ? 'chatbubble-outline' : 'mail-outline'}
          tone="primary"
          title={isPhone ? formatPhone(identifier.value) : identifier.value}
          detail={isPhone ? 'Code sent by text' : 'Code sent by email'}
          trailing={
            <IconButton
              icon="create-outline"
              label={isPhone ? 'Change number' : 'Change email'}
              onPress={navigation.goBack}
            />
          }
        />
      </ListGroup>
      <CodeInput
        label="Sign-in code"
        length={limits.signInCodeLength}
        value={entry.code}
        onChange={entry.changeCode}
        onComplete={entry.submitCode}
        error={entry.errorMessage}
        hint={isPhone ? undefined : 'Not in your inbox? Check the spam folder.'}
        isDisabled={entry.needsNewCode}
        autoFocus
      />
      <ErrorBanner message={codeRequest.errorMessage} />
    </StackScreen>
  );
}
