import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Suspense, use, useState } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import '../i18n/i18n';
import { ServicesContext } from '../services/ServicesContext';
import { ConfirmProvider, useAskConfirmation } from './ConfirmProvider';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';
import { ToastProvider, useShowToast } from './ToastProvider';
import { ModalLockContext } from './useModalLock';

const services = { isScreenReaderEnabled: async () => false };
const pendingPromise = new Promise(() => undefined);

function FormScreen() {
  const [isVisible, setIsVisible] = useState(true);
  const [isFrozen, setIsFrozen] = useState(false);
  const showToast = useShowToast();
  const askConfirmation = useAskConfirmation();
  // A navigator freezes a screen by suspending it.
  if (isFrozen) use(pendingPromise);

  function confirmDeletion() {
    setIsVisible(false);
    void askConfirmation({ title: 'Delete the card?', message: '', confirmLabel: 'Yes' });
  }

  return (
    <Sheet isVisible={isVisible} title="Edit card" onClose={() => setIsVisible(false)}>
      <TextButton label="Save" onPress={() => showToast({ message: 'Not saved' })} />
      <TextButton label="Delete" onPress={confirmDeletion} />
      <TextButton
        label="Freeze and delete"
        onPress={() => {
          setIsFrozen(true);
          confirmDeletion();
        }}
      />
    </Sheet>
  );
}

const advanceTime = (durationMs = 500) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function renderOpenSheet() {
  const modalLock = new Mutex();
  await renderRouter(
    {
      _layout: () => <Stack />,
      index: () => (
        <Suspense>
          <FormScreen />
        </Suspense>
      ),
      other: () => null,
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <ModalLockContext value={modalLock}>
            <ToastProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </ToastProvider>
          </ModalLockContext>
        </ServicesContext>
      ),
    },
  );
  await advanceTime();
}

test('shows a toast inside the open sheet', async () => {
  await renderOpenSheet();

  await pressButton('Save');

  const [modal] = screen.getAllByLabelText('Edit card');
  expect(within(modal).getByText('Not saved')).toBe(screen.getByText('Not saved'));
});

test('keeps a toast after the sheet closes', async () => {
  await renderOpenSheet();
  await pressButton('Save');

  await pressButton('Close');
  await advanceTime();

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('opens the next sheet only after the native dismissal of the previous one', async () => {
  await renderOpenSheet();

  await pressButton('Delete');
  while (screen.queryByText('Edit card')) await advanceTime(10);

  expect(screen.queryByText('Delete the card?')).toBeNull();
  expect(await screen.findByText('Delete the card?')).toBeOnTheScreen();
});

test('the sheet of a frozen screen does not block the next sheet', async () => {
  await renderOpenSheet();

  await pressButton('Freeze and delete');

  expect(await screen.findByText('Delete the card?')).toBeOnTheScreen();
});

test('focuses the autofocused input again once Android shows the modal', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await renderOpenSheet();
  platform.restore();
  const input = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);

  await fireEvent(screen.getByText('Edit card'), 'show');
  await advanceTime();

  expect(input.focus).toHaveBeenCalled();
});

test('hides while another screen covers its own', async () => {
  await renderOpenSheet();

  await act(() => router.push('/other'));
  await advanceTime();

  expect(screen.queryByText('Edit card', { includeHiddenElements: true })).toBeNull();
});

test('opens again on return to its screen', async () => {
  await renderOpenSheet();
  await act(() => router.push('/other'));
  await advanceTime();

  await act(() => router.back());

  expect(await screen.findByText('Edit card')).toBeOnTheScreen();
});

test('scrolls to the focused input when the keyboard appears', async () => {
  await renderOpenSheet();
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300) });

  const [, handleKeyboardShown] = jest.mocked(KeyboardEvents.addListener).mock.lastCall;
  await act(handleKeyboardShown);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 252 });
});
