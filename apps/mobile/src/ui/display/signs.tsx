import { ISSUER_NAMES, issuerText, plateText, type Plate, type PlateIssuer } from '@city/domain';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { StyleSheet, View } from 'react-native';
import { commonTexts, useLocale, useTexts } from '../../i18n/index.ts';
import { Directed } from '../layout/layout.tsx';
import { useColors } from '../theme.ts';
import { Text } from './text.tsx';

/** A plate cannot wrap, so it grows only as far as a small phone has room. */
const MAX_SCALE = 1.4;

const ABBREVIATIONS: Partial<Record<PlateIssuer, string>> = {
  abuDhabi: 'A.D',
  sharjah: 'SHJ',
  ummAlQuwain: 'UAQ',
  rasAlKhaimah: 'RAK',
  fujairah: 'FUJ',
  saudiArabia: 'KSA',
  otherCountry: 'INTL',
};

function Lettering({ size, children }: { size: number; children: string }) {
  return (
    <Text
      variant="strong"
      color="ink"
      centred
      maxFontSizeMultiplier={MAX_SCALE}
      style={{ fontSize: size, lineHeight: size * 1.3, flexShrink: 0 }}
    >
      {children}
    </Text>
  );
}

/** A zone's code as it stands on the orange sign in the street. */
export function ZoneSign({ code, large }: { code: string; large?: boolean }) {
  const t = useTexts(commonTexts);
  const { sign } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t.zone(code)}
      style={[styles.sign, { backgroundColor: sign }]}
    >
      <Lettering size={large ? 22 : 17}>{code}</Lettering>
    </View>
  );
}

export function PlateView({ plate, large }: { plate: Plate; large?: boolean }) {
  const t = useTexts(commonTexts);
  const locale = useLocale();
  const colors = useColors();
  const issuer =
    (locale === 'en' && ABBREVIATIONS[plate.emirate]) || ISSUER_NAMES[plate.emirate][locale];
  const size = large ? 24 : 17;
  return (
    <Directed
      locale="en"
      accessible
      role="img"
      aria-label={t.plate(issuerText(plate, locale), plateText(plate))}
      style={[
        styles.plate,
        { backgroundColor: colors.plate, borderColor: colors.ink, gap: size / 3 },
      ]}
    >
      {plate.code !== '' && <Lettering size={size}>{plate.code}</Lettering>}
      <View style={{ alignItems: 'center', flexShrink: 1 }}>
        {plate.isMotorcycle && <Motorbike size={size} color={colors.ink} />}
        <Lettering size={large ? 14 : 11}>{issuer.toUpperCase()}</Lettering>
      </View>
      <Lettering size={size}>{plate.number}</Lettering>
    </Directed>
  );
}

const styles = StyleSheet.create({
  sign: {
    minWidth: 64,
    alignItems: 'center',
    borderRadius: 9,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});
