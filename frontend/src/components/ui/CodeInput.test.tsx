import { fireEvent, render, screen } from '@testing-library/react-native';
import { CodeInput } from './CodeInput';

function enterText(value: string, text: string) {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
  render(<CodeInput label="Code" length={6} value={value} {...handlers} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

test.each(['048213', '048 213', ' 048-213\n'])('completes with the digits of pasted %j', (text) => {
  expect(enterText('', text).onComplete).toHaveBeenCalledWith('048213');
});

test('does not complete a partial code', () => {
  const { onChange, onComplete } = enterText('04', '048');

  expect(onChange).toHaveBeenCalledWith('048');
  expect(onComplete).not.toHaveBeenCalled();
});

test('does not complete again when a digit is typed after a full code', () => {
  expect(enterText('048213', '0482139').onComplete).not.toHaveBeenCalled();
});

test('reads digits typed on a Kannada keyboard', () => {
  expect(enterText('', '೦೪೮೨೧೩').onComplete).toHaveBeenCalledWith('048213');
});
