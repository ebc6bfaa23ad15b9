import type { ComponentType } from 'react';

export interface AdBannerProps {
  /** Call when no ad could be loaded, and the banner's space collapses. */
  onFailed(): void;
}

/** An ad SDK's banner, at most 50 pt high. An entry point hands one in. */
export type AdBanner = ComponentType<AdBannerProps>;
