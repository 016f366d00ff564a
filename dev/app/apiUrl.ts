declare global {
  interface Window {
    /** Set by the server that serves a built app, whose API runs on a free port. */
    daycombApiUrl?: string;
  }
}

export const apiUrl = window.daycombApiUrl ?? 'http://127.0.0.1:3000';
