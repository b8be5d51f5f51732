import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** Android can never read back a value over 2 MB, and a UTF-16 unit takes up to three bytes. */
const MOST_UNITS = 600_000;

const partKey = (key: string, index: number): string => (index === 0 ? key : `${key}:part:${index}`);

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const cutsPair = (text.codePointAt(start + MOST_UNITS - 1) ?? 0) > 0xffff;
    const end = start + MOST_UNITS - Number(cutsPair);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

async function readParts(key: string, from: number): Promise<string[]> {
  const part = await AsyncStorage.getItem(partKey(key, from));
  return part ? [part, ...(await readParts(key, from + 1))] : [];
}

export async function readText(key: string): Promise<string | null> {
  const first = await AsyncStorage.getItem(key);
  return first === null || Platform.OS !== 'android' ? first : first + (await readParts(key, 1)).join('');
}

/** Stores text of any length, whole or not at all: in parts on Android, where `multiSet` is one transaction. */
export async function writeText(key: string, text: string): Promise<void> {
  if (Platform.OS !== 'android') return AsyncStorage.setItem(key, text);
  const [first = '', ...rest] = split(text);
  const leftOver = await readParts(key, rest.length + 1);
  const parts = [first, ...rest, ...leftOver.map(() => '')];
  await AsyncStorage.multiSet(parts.map((part, index) => [partKey(key, index), part]));
}
