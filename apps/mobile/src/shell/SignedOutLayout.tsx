import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { createStore } from '../store/store';

export function SignedOutLayout(): ReactNode {
  const services = useServices();
  const [store] = useState(() => createStore({ services }));
  return (
    <Provider store={store}>
      <Stack screenOptions={{ headerShown: false }} />
    </Provider>
  );
}
