import { ServiceAreaForm } from './ServiceAreaForm';

export function ServiceAreaScreen({ navigation, route }) {
  return (
    <ServiceAreaForm
      kind={route.params.kind}
      successMessage="Details saved."
      onSuccess={() => navigation.goBack()}
    />
  );
}
