import type { Subscribe } from './system';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  url: string;
}

export interface PushGateway {
  onMessage: Subscribe<PushMessage>;
}
