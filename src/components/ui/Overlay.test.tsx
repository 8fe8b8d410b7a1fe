import { NavigationContext } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { StoresContext } from '@/hooks/useStores';
import { createToastStore } from '@/stores/toastStore';

import { Overlay } from './Overlay';

const stores = { toasts: createToastStore() };

function TwoOverlays({ isFirstOpen, isSecondOpen = false, onFirstClosed = () => undefined }) {
  return (
    <StoresContext value={stores}>
      <Overlay
        isOpen={isFirstOpen}
        onClosed={onFirstClosed}
        renderContent={() => <Text>First</Text>}
      />
      <Overlay isOpen={isSecondOpen} renderContent={() => <Text>Second</Text>} />
    </StoresContext>
  );
}

describe('Overlay', () => {
  it('is presented only after an earlier overlay has closed', async () => {
    render(<TwoOverlays isFirstOpen />);
    screen.rerender(<TwoOverlays isFirstOpen isSecondOpen />);
    expect(screen.queryByText('Second')).toBeNull();

    screen.rerender(<TwoOverlays isFirstOpen={false} isSecondOpen />);
    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  it('is presented only when its screen is no longer covered', () => {
    const listeners = { focus: [], blur: [] };
    const navigation = {
      isFocused: jest.fn(() => false),
      addListener(name, listener) {
        listeners[name].push(listener);
      },
    };
    render(
      <NavigationContext value={navigation}>
        <TwoOverlays isFirstOpen />
      </NavigationContext>,
    );
    expect(screen.queryByText('First')).toBeNull();

    navigation.isFocused.mockReturnValue(true);
    act(() => listeners.focus.forEach((listener) => listener()));
    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('calls onClosed only after iOS has dismissed the modal', async () => {
    const didUpdate = jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation();
    const onClosed = jest.fn();
    render(<TwoOverlays isFirstOpen />);

    screen.rerender(<TwoOverlays isFirstOpen={false} onFirstClosed={onClosed} />);
    // A count, because formatting an element for each failed attempt can exceed the timeout.
    await waitFor(() => expect(screen.queryAllByText('First').length).toBe(0));
    didUpdate.mockRestore();
    expect(onClosed).not.toHaveBeenCalled();

    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
    expect(onClosed).toHaveBeenCalledTimes(1);
  });
});
