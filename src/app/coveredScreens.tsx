import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Phones put covered screens away by themselves. */
export const screenLayout = ({ children }: { children: ReactElement }) => children;
