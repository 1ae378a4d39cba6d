import { expoCompass } from './expoCompass';
import type { QiblaPorts } from '../../application/ports/qibla';

export function createQiblaPorts(): QiblaPorts {
  return { compass: expoCompass };
}
