import '@/shared/styles/global.css';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/App';
import { DIVISION_IDS } from '@/league/types';
import { toastStore } from '@/shared/components/feedback/toast';
import { toDocument } from '@/state/storage/documents';

import { sampleFeedFiles } from '../../../dev/sample/sampleFeed';
import { faultyStorage, launch } from '../runtimeHarness';
import { memoryFeed } from '../scriptedFeed';
import { settle } from './device';

export const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

export const sampleFiles = (divisionId, moment) =>
  sampleFeedFiles(divisionId, { now: Date.now(), ...moment });

export function sampleFeed(moment) {
  const feed = memoryFeed();
  for (const id of DIVISION_IDS) feed.publish(id, sampleFiles(id, moment));
  return feed;
}

export const returningFan = (settings) =>
  faultyStorage({ settings: toDocument({ onboarded: true, ...settings }) });

export function slow(storage) {
  storage.before = () => new Promise((resolve) => setTimeout(resolve, 300));
  return storage;
}

/** The native views under `root` whose type matches. */
export const nativeViews = (type, root = screen.UNSAFE_root) =>
  root.findAll((node) => typeof node.type === 'string' && type.test(node.type));

export const nativeViewsAround = ({ parent }) =>
  parent
    ? [parent, ...nativeViewsAround(parent)].filter(({ type }) => typeof type === 'string')
    : [];

/** The whole app with its real styles, over the production runtime and the sample season. */
export async function openApp({ feed = sampleFeed(), storage = returningFan(), link } = {}) {
  if (link) Linking.getInitialURL.mockResolvedValue(`stramash://${link}`);
  const app = launch({ feed, storage });
  toastStore.setState({ toast: null });
  render(<App runtime={app} />);
  fireEvent(nativeViews(/SafeAreaProvider/)[0], 'insetsChange', {
    nativeEvent: { insets: INSETS },
  });
  await settle();
  return app;
}

export async function tap(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

export const heading = (name) => screen.queryByRole('heading', { name });

export const chosenDivision = () =>
  screen.getByRole('radio', { checked: true, name: /ship$|^League/ }).props.accessibilityLabel;

export const tableRows = () => screen.queryAllByTestId(/^standing-/);
