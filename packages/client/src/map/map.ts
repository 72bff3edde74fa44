import type { Bounds, Outline, Point } from '@city/domain';

export interface MapArea {
  /** Also the label that is drawn on it. */
  id: string;
  outline: Outline;
  bounds: Bounds;
  color: string;
}

export interface MapPin {
  id: string;
  point: Point;
  label: string;
}

export interface MapProps {
  label: string;
  /** The map moves here each time it is given a new object. */
  camera: Bounds;
  /** How much of the map is covered at each end. */
  insets: { top: number; bottom: number };
  colors: Record<'land' | 'water' | 'road' | 'label' | 'selection' | 'pin', string>;
  isDark: boolean;
  /** Later areas lie on top, and take the tap. */
  areas?: MapArea[];
  selectedAreaId?: string;
  pins?: MapPin[];
  selectedPinId?: string;
  userPosition?: Point;
  /** Called with no id for a tap beside every area. */
  onPressArea?: (id?: string) => void;
  onPressPin?: (id: string) => void;
  /** A tap beside every pin and area. */
  onPressPoint?: (point: Point) => void;
}
