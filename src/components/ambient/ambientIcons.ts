import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bed from 'lucide-react-native/icons/bed';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bird from 'lucide-react-native/icons/bird';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Bug from 'lucide-react-native/icons/bug';
import Calendar from 'lucide-react-native/icons/calendar';
import Candy from 'lucide-react-native/icons/candy';
import CarFront from 'lucide-react-native/icons/car-front';
import Cat from 'lucide-react-native/icons/cat';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Clock from 'lucide-react-native/icons/clock';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Fan from 'lucide-react-native/icons/fan';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lamp from 'lucide-react-native/icons/lamp';
import Leaf from 'lucide-react-native/icons/leaf';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Pointer from 'lucide-react-native/icons/pointer';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Soup from 'lucide-react-native/icons/soup';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserRound from 'lucide-react-native/icons/user-round';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import WindArrowDown from 'lucide-react-native/icons/wind-arrow-down';

import type { AmbientCategory, AmbientSound } from '@/domain/ambientSound';

const SOUND_ICONS: Record<string, LucideIcon> = {
  rain: CloudRain,
  campfire: Flame,
  ocean: Waves,
  wind: Wind,
  stream: Droplets,
  thunder: CloudLightning,
  'cave-drips': Mountain,
  heartbeat: HeartPulse,
  breathing: WindArrowDown,
  typing: Keyboard,
  'snow-steps': Footprints,
  humming: MicVocal,
  crickets: Bug,
  songbirds: Bird,
  frogs: Sprout,
  'cat-purr': Cat,
  cicadas: Sun,
  owls: MoonStar,
  'singing-bowl': Soup,
  'wind-chimes': BellRing,
  clock: Clock,
  fan: Fan,
  vinyl: Disc3,
  'train-ride': TrainFront,
  'rainy-drive': CarFront,
  'boat-trip': Sailboat,
  fireworks: PartyPopper,
  'temple-bells': Bell,
  'white-noise': AudioLines,
  'pink-noise': AudioWaveform,
  'brown-noise': Activity,
  'grey-noise': ChartNoAxesColumn,
  tapping: Pointer,
  crinkling: Candy,
  brushing: Paintbrush,
  fizz: Bubbles,
  pencil: Pencil,
};

const CATEGORY_ICONS: Record<AmbientCategory, LucideIcon> = {
  nature: Leaf,
  human: UserRound,
  animal: PawPrint,
  objects: Lamp,
  events: Calendar,
  whiteNoise: AudioLines,
  asmr: Ear,
};

const BUILT_IN_MIX_ICONS: Record<string, LucideIcon> = {
  studying: BookOpen,
  meditation: Flower,
  sleep: Bed,
  calm: Feather,
};

/** A sound that is added to the catalogue has its category's icon until it gets its own. */
export function getSoundIcon({ id, category }: AmbientSound): LucideIcon {
  return SOUND_ICONS[id] ?? CATEGORY_ICONS[category];
}

/** The user's own mixes share one icon. */
export function getMixIcon(mixId: string): LucideIcon {
  return BUILT_IN_MIX_ICONS[mixId] ?? Bookmark;
}
