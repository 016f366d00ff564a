import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { combineUnsubscribes } from '@/services/emitter';
import { subscribeToResume } from '../clock';
import { getChatEngine } from './engine';

let focusedScreen: { conversationId: string } | undefined;

export function isConversationOnScreen(conversationId: string): boolean {
  return focusedScreen?.conversationId === conversationId && AppState.currentState === 'active';
}

/** Marks the conversation as read for as long as its screen is focused and the app is active. */
export function useReadTracking(conversationId: string): void {
  useFocusEffect(
    useCallback(() => {
      const { summaries } = getChatEngine();
      function markRead() {
        if (isConversationOnScreen(conversationId)) summaries.markRead(conversationId);
      }
      const screen = { conversationId };
      focusedScreen = screen;
      markRead();
      return combineUnsubscribes([
        summaries.changed.subscribe(markRead),
        subscribeToResume(markRead),
        () => {
          if (focusedScreen === screen) focusedScreen = undefined;
        },
      ]);
    }, [conversationId]),
  );
}
