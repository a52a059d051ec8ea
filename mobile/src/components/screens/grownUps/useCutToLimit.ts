import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone does not say when its keyboard is composing a word, so nothing is cut: the editor asks for a shorter message. */
export function useCutToLimit(_field: RefObject<TextInput | null>, _onCut: (text: string) => void): void {}
