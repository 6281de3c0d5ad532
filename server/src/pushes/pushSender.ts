export interface PushSender {
  close: () => void;
}
