import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bird from 'lucide-react-native/icons/bird';
import CassetteTape from 'lucide-react-native/icons/cassette-tape';
import Church from 'lucide-react-native/icons/church';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplets from 'lucide-react-native/icons/droplets';
import EarOff from 'lucide-react-native/icons/ear-off';
import Landmark from 'lucide-react-native/icons/landmark';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Orbit from 'lucide-react-native/icons/orbit';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Radio from 'lucide-react-native/icons/radio';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Zap from 'lucide-react-native/icons/zap';

const TEMPLATE_ICONS: Record<string, LucideIcon> = {
  'slowed-reverb': AudioWaveform,
  'sped-up': Rabbit,
  nightcore: Zap,
  underwater: Droplets,
  muffled: EarOff,
  radio: Radio,
  '8d': Orbit,
  'concert-hall': Landmark,
  'lo-fi': CassetteTape,
  'deep-voice': MicVocal,
  chipmunk: Bird,
  dreamy: CloudMoon,
  cathedral: Church,
  'next-room': DoorClosed,
};

/** The user's own effects share one icon. */
export function getEffectIcon(effectId: string): LucideIcon {
  return TEMPLATE_ICONS[effectId] ?? WandSparkles;
}
