import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services/phone';

export const storage: KeyValueStore = createAsyncStorage('kunang');
