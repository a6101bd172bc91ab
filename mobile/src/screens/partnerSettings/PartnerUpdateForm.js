import useFinishEditing from './useFinishEditing';
import { useUpdatePartner } from '../../api/partnerSettings';
import FormScreen from '../../components/form/FormScreen';

/** A FormScreen that saves `buildUpdate(values)`, by default the values, with useUpdatePartner. */
export default function PartnerUpdateForm({ partner, buildUpdate = (values) => values, ...props }) {
  const updatePartner = useUpdatePartner();
  const finishEditing = useFinishEditing();

  async function saveValues(values) {
    await updatePartner.mutateAsync(buildUpdate(values));
    finishEditing();
  }

  return <FormScreen subtitle={partner.name} onSubmit={saveValues} {...props} />;
}
