import {Alert} from 'react-native';
import {dialogs} from './dialogs';

const OPTIONS = {title: 'Borrar', confirmLabel: 'Sí', cancelLabel: 'No'};

it.each([
  ['Sí', true],
  ['No', false],
])('resolves the button "%s" as %s', async (label, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_, __, buttons) => {
    buttons.find(button => button.text === label).onPress();
  });

  expect(await dialogs.confirm(OPTIONS)).toBe(expected);
});

it('resolves false when Android dismisses the dialog', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((...args) => args[3].onDismiss());

  expect(await dialogs.confirm(OPTIONS)).toBe(false);
});
