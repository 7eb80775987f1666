import { act, renderHook, screen } from '@testing-library/react-native';
import { ServicesContext } from '../services/ServicesContext';
import { ToastProvider, useShowToast } from './ToastProvider';

jest.useFakeTimers();

test.each([
  { isScreenReaderEnabled: false, expectedCount: 0 },
  { isScreenReaderEnabled: true, expectedCount: 1 },
])(
  'shows $expectedCount Undo buttons after 10 seconds if isScreenReaderEnabled is $isScreenReaderEnabled',
  async ({ isScreenReaderEnabled, expectedCount }) => {
    const services = { isScreenReaderEnabled: async () => isScreenReaderEnabled };
    const { result } = await renderHook(useShowToast, {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <ToastProvider>{children}</ToastProvider>
        </ServicesContext>
      ),
    });
    await act(() => result.current({ message: 'Deleted', action: { label: 'Undo' } }));

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  },
);
