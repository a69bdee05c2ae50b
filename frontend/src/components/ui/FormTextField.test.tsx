import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { FormTextField } from './FormTextField';

const NAME_ERROR = 'Enter your name';

function NameForm() {
  const form = useFormik({
    initialValues: { name: '' },
    validate: ({ name }) => (name.length < 2 ? { name: NAME_ERROR } : {}),
    onSubmit: jest.fn(),
  });
  return <FormTextField form={form} name="name" label="Name" />;
}

async function fireInputEvent(eventName: string, text?: string) {
  await act(async () => fireEvent(screen.getByLabelText('Name'), eventName, text));
}

test('shows no error before the first blur', async () => {
  render(<NameForm />);
  await fireInputEvent('changeText', 'A');

  expect(screen.queryByText(NAME_ERROR)).toBeNull();
});

test('shows the error after a blur until the value is corrected', async () => {
  render(<NameForm />);
  await fireInputEvent('blur');
  expect(screen.getByText(NAME_ERROR)).toBeTruthy();

  await fireInputEvent('changeText', 'Ananya');
  expect(screen.queryByText(NAME_ERROR)).toBeNull();
});
