import { useDevices, useStoreValues } from './DevicesContext.js';

export default function PhoneFrame() {
  const { settings, phone } = useDevices();
  const { phoneSize, fontScale } = useStoreValues(settings);
  const { launchCount } = useStoreValues(phone.status);
  const [width, height] = phoneSize.split('x');

  // A new key reloads the frame, which restarts the app.
  return (
    <iframe
      key={[launchCount, phoneSize, fontScale].join()}
      className="phone"
      title="Phone"
      src="./phone.html"
      width={width}
      height={height}
    />
  );
}
