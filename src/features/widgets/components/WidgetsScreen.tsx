import { DivisionProvider } from '@/providers/DivisionProvider';
import { useRuntime } from '@/providers/runtime';
import { BelowTheFold } from '@/shared/components/layout/BelowTheFold';
import { Page } from '@/shared/components/layout/Page';
import { PageScroll } from '@/shared/components/layout/PageScroll';
import { Section } from '@/shared/components/layout/Section';
import { DatedBackHeader } from '@/shared/components/refresh/DatedBackHeader';
import { PullToRefresh } from '@/shared/components/refresh/PullToRefresh';

import { useHomeScreen } from '../hooks/useHomeScreen';
import { usePreview, usePreviewedDivision } from '../hooks/usePreview';
import { HowToAdd } from './HowToAdd';
import { PlacedWidgets } from './PlacedWidgets';
import { SizeShowcase } from './SizeShowcase';
import { WidgetDefaults } from './WidgetDefaults';

export function WidgetsScreen() {
  const { services } = useRuntime();
  const { placed, pin, openOptions } = useHomeScreen();
  const preview = usePreview();
  const divisionId = usePreviewedDivision();

  return (
    <DivisionProvider divisionId={divisionId}>
      <Page header={<DatedBackHeader title="Widgets" />}>
        <PageScroll refreshControl={<PullToRefresh />}>
          <WidgetDefaults />
          <Section icon="grid-outline" title="Previews" aside="Actual size">
            <SizeShowcase {...preview('small')} onPin={pin} />
            <BelowTheFold>
              <SizeShowcase {...preview('medium')} onPin={pin} />
              <SizeShowcase {...preview('large')} onPin={pin} />
            </BelowTheFold>
          </Section>
          {services.widgets && <PlacedWidgets placed={placed} onOpen={openOptions} />}
          <HowToAdd />
        </PageScroll>
      </Page>
    </DivisionProvider>
  );
}
