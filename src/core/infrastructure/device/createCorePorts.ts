import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Clock, ConnectionType, CorePorts, NetworkMonitor } from '../../application/ports/core';
import { openContentConnection, openUserConnection } from '../database/expoSqlite';

function getConnectionType({ isConnected, type }: NetworkState): ConnectionType {
  if (!isConnected) return 'offline';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'wifi';
}

const network: NetworkMonitor = {
  getConnectionType: async () => getConnectionType(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(getConnectionType(state)));
    return () => subscription.remove();
  },
};

const clock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};

export function createCorePorts(): CorePorts {
  return {
    openUserConnection,
    openContentConnection: () => openContentConnection(AsyncStorage),
    keyValueStore: AsyncStorage,
    clock,
    network,
    deviceLanguageCode: getLocales()[0].languageCode,
    createId: randomUUID,
  };
}
