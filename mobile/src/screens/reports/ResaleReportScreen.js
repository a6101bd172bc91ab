import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import buildFileName from './buildFileName';
import CsvExportRow from './CsvExportRow';
import renderReport from './renderReport';
import ReportSummary from './ReportSummary';
import { useResaleReport } from '../../api/bikeExports';
import { useBike } from '../../api/bikes';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import QueryView from '../../components/QueryView';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';

const DEFAULT_OPTIONS = { showsCosts: false, showsPlate: false, showsNotes: true };
const SKELETON_HEIGHTS = [170];

/** Params: `bikeId`. */
export default function ResaleReportScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader query={useBike(route.params.bikeId)} title={t('reports.title')}>
      {(bike) => <ResaleReport bike={bike} />}
    </RecordLoader>
  );
}

function ResaleReport({ bike }) {
  const { t } = useTranslation();
  const { documentWriter, sharing } = useAdapters();
  const reportQuery = useResaleReport(bike.id);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  const sharePdf = useAction(async () => {
    const pageMargin = documentWriter.cssPageMargin;
    const html = renderReport({ bike, report: reportQuery.data, options, pageMargin });
    const uri = await documentWriter.writePdf({ html, name: buildFileName('report', bike, 'pdf') });
    await sharing.shareFile({ uri, mimeType: 'application/pdf' });
  });

  function renderOption(name) {
    return (
      <SwitchRow
        title={t(`reports.options.${name}`)}
        value={options[name]}
        onChange={(value) => setOptions({ ...options, [name]: value })}
      />
    );
  }

  return (
    <Screen
      title={t('reports.title')}
      subtitle={bike.model}
      footer={
        <Button
          icon="file-pdf-box"
          label={t('reports.sharePdf')}
          isDisabled={!reportQuery.data}
          isLoading={sharePdf.isRunning || reportQuery.isFetching}
          onPress={sharePdf.run}
        />
      }
      onRefresh={reportQuery.refetch}
    >
      <QueryView query={reportQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(report) => <ReportSummary bike={bike} entries={report.entries} />}
      </QueryView>
      <Card>
        {renderOption('showsCosts')}
        {bike.plate && renderOption('showsPlate')}
        {renderOption('showsNotes')}
        <Divider />
        <Text variant="caption" tone="neutral">
          {t('reports.privacy')}
        </Text>
      </Card>
      <SectionHeading title={t('reports.spreadsheets')} />
      <Card>
        <CsvExportRow bike={bike} table="maintenance" icon="wrench-outline" />
        <Divider />
        <CsvExportRow bike={bike} table="fills" icon="gas-station" />
      </Card>
    </Screen>
  );
}
