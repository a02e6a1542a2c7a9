/** The app's `PushService.onReceive` gets these fields unchanged. */
export interface PushNotification {
  title: string;
  body: string;
  /** The route that the notification opens. */
  path: string;
}

/** The server's half of the push interface. */
export interface ServerPushService {
  /** Sends to each device registered for `userId`. It succeeds if there is none, and rejects on a timeout. */
  sendNotification(userId: string, notification: PushNotification): Promise<void>;
}
