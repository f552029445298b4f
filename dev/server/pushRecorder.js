/** Stands in for a push service: keeps each notice in `sent`. */
export function createPushRecorder(onNotice) {
  const sent = [];
  return {
    async send(device, notice) {
      sent.push({ device, notice });
      onNotice?.(notice);
      return "sent";
    },
    sent,
  };
}
