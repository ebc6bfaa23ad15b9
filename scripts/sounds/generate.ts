import { SOUND_IDS, type SoundId } from '@/constants/sounds';

import { writeAsset } from '../write-asset';
import { birdsong } from './birdsong';
import { master, toWav, type Track } from './track';
import { bugle, marimba, sunrise } from './tunes';

const COMPOSE: Record<SoundId, () => Track> = { sunrise, birdsong, marimba, bugle };

for (const id of SOUND_IDS) writeAsset(`sounds/${id}.wav`, toWav(master(COMPOSE[id]())));
console.log(`Wrote ${SOUND_IDS.length} sounds.`);
