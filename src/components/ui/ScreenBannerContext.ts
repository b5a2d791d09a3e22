import { createContext, type ReactNode } from 'react';

/** An app-wide banner that every Screen draws directly below the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);
