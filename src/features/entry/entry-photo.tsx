import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Entry } from '@/domain/entry';
import { Photo } from '@/features/common/photo';
import { filesOf, MEDIA_FOLDER } from '@/journal/storage/paths';
import { Touchable } from '@/ui/touchable';

/** A phone camera's upright frame. Anything taller stands whole inside it. */
const TALLEST = 3 / 4;
const WIDEST = 3;

export function EntryPhoto({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const files = filesOf(MEDIA_FOLDER, entry);
  if (files.length === 0) return null;

  return (
    <Touchable
      aria-label={t('entry.openPhoto')}
      onPress={() => router.navigate({ pathname: '/photo/[id]', params: { id: entry.id } })}
      style={{ aspectRatio }}
    >
      {/* The thumbnail lies beneath, and shows until the photo has been decoded. */}
      {[...files].reverse().map((path) => (
        <Photo
          key={path}
          path={path}
          contentFit="contain"
          onLoad={({ source }) =>
            setAspectRatio(Math.min(WIDEST, Math.max(TALLEST, source.width / source.height)))
          }
          style={StyleSheet.absoluteFill}
        />
      ))}
    </Touchable>
  );
}
