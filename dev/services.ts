import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStandIns } from './standIns/createStandIns';

export const { services, scenario } = createStandIns(AsyncStorage);
