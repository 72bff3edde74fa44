import { View } from 'react-native';
import { qrCodeSvg } from '../large-libraries.ts';
import { metrics, useColors } from '../theme.ts';

const QR_SIZE = 168;
/** Scanners need four modules of white around the code, by night too. */
const QUIET_ZONE = 32;

export function QrCodeView({ value, label }: { value: string; label: string }) {
  const QRCode = qrCodeSvg.useCode().code?.default;
  const { plate: paper, ink } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding: QUIET_ZONE, borderRadius: metrics.controlRadius, backgroundColor: paper }}
    >
      <View style={{ width: QR_SIZE, height: QR_SIZE }}>
        {QRCode && <QRCode value={value} size={QR_SIZE} color={ink} backgroundColor={paper} />}
      </View>
    </View>
  );
}
