import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteDocument, useDocuments, useInvoices } from '../../api/documents';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import FileGrid from '../../components/FileGrid';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import MediaImage from '../../components/MediaImage';
import QueryList from '../../components/QueryList';
import QueryView from '../../components/QueryView';
import SectionHeading from '../../components/SectionHeading';
import useAction from '../../hooks/useAction';
import { confirmAction } from '../../stores/overlays';
import { radii } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { formatDate } from '../../utils/dates';
import { formatEntryTypes } from '../../utils/maintenance';
import { formatFileSize } from '../../utils/numbers';

export default function DocumentsTab({ bike }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useInvoices(bike.id)}
      keyExtractor={(invoice) => invoice.file.id}
      header={
        <>
          <SectionHeading title={t('bike.documents')} />
          <BikeDocuments bikeId={bike.id} />
          <SectionHeading title={t('maintenance.invoices')} />
        </>
      }
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('bike.noInvoicesTitle')}
          message={t('bike.noInvoicesMessage')}
        />
      }
      renderItem={({ item }) => <InvoiceRow invoice={item} />}
    />
  );
}

function BikeDocuments({ bikeId }) {
  const { t } = useTranslation();
  const deleteDocument = useDeleteDocument(bikeId);
  const confirmDeletion = useAction(async (file) => {
    const isConfirmed = await confirmAction({
      title: t('bike.deleteDocumentTitle'),
      message: t('bike.deleteDocumentMessage', { name: file.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDocument.mutateAsync(file.id);
  });

  return (
    <QueryView query={useDocuments(bikeId)} skeletonHeights={[80]}>
      {(documents) =>
        documents.length > 0 ? (
          <FileGrid files={documents} onRemove={confirmDeletion.run} />
        ) : (
          <Card>
            <ListRow
              icon="card-account-details-outline"
              title={t('bike.noDocumentsTitle')}
              subtitle={t('bike.noDocumentsMessage')}
            />
          </Card>
        )
      }
    </QueryView>
  );
}

function InvoiceRow({ invoice }) {
  const navigation = useNavigation();
  const { file } = invoice;
  return (
    <Card onPress={() => navigation.navigate('MediaViewer', { files: [file], index: 0 })}>
      <ListRow
        leading={
          file.kind === 'image' ? (
            <MediaImage file={file} style={styles.thumbnail} />
          ) : (
            <IconTile icon="file-pdf-box" tone="danger" />
          )
        }
        title={file.name}
        subtitle={joinDetails(
          formatEntryTypes(invoice),
          formatDate(invoice.date),
          formatFileSize(file.sizeBytes),
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 42, height: 42, borderRadius: radii.input },
});
