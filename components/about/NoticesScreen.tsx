import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import thirdPartyNotices from '@/assets/thirdPartyNotices.json';
import { SubScreen } from '@/components/navigation';
import { Card, ListRow, Sheet, Text } from '@/components/ui';
import type { ThirdPartyNotice } from '@/types/notices';

const PACKAGES = (thirdPartyNotices as ThirdPartyNotice[])
  .flatMap(({ packageNames, license, text }) =>
    packageNames.map((name) => ({ name, license, text })),
  )
  .sort((left, right) => (left.name < right.name ? -1 : 1));

/** Joins the lines that a license file wraps at 80 columns. */
function unwrapParagraphs(text: string): string {
  return text.replace(/(\S) *\n *(?=[^\s*-])/g, '$1 ');
}

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('about');
  const [openPackage, setOpenPackage] = useState<(typeof PACKAGES)[number] | null>(null);

  return (
    <SubScreen title={t('notices.title')}>
      <Card isFlush>
        {PACKAGES.map((entry, index) => (
          <ListRow
            key={`${entry.name}/${index}`}
            title={entry.name}
            subtitle={entry.license}
            hasChevron
            hasDivider={index > 0}
            onPress={() => setOpenPackage(entry)}
          />
        ))}
      </Card>
      {openPackage && (
        <Sheet
          title={openPackage.name}
          subtitle={openPackage.license}
          onClose={() => setOpenPackage(null)}
        >
          <Text variant="caption" selectable>
            {unwrapParagraphs(openPackage.text) ||
              t('notices.noText', { license: openPackage.license })}
          </Text>
        </Sheet>
      )}
    </SubScreen>
  );
}
