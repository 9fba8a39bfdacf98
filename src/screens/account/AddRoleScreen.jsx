import { z } from 'zod';

import { useAddRole } from '../../api/account';
import { useActiveRole, useCurrentUser } from '../../auth/SessionContext';
import { ChoiceListField, FormScreen, Intro, useZodForm } from '../../components';
import { isProfessionalRole, ROLE_OPTIONS } from '../../utils/roles';

const roleSchema = z.object({ role: z.string().min(1, 'Choose a role.') });

export function AddRoleScreen({ navigation }) {
  const { roles } = useCurrentUser();
  const { setActiveRole } = useActiveRole();
  const form = useZodForm(roleSchema, { role: '' });
  const addRole = useAddRole();

  function openRole(role) {
    setActiveRole(role);
    const setupRoutes = isProfessionalRole(role)
      ? [{ name: 'ServiceArea', params: { kind: role } }]
      : [];
    navigation.reset({ routes: [{ name: 'Tabs' }, ...setupRoutes] });
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Add role"
      isGuarded={false}
      onSubmit={({ role }) => addRole.mutateAsync(role)}
      onSuccess={(_user, { role }) => openRole(role)}
    >
      <Intro
        title="One account, many roles"
        message="Switch between them at the top of the first tab."
      />
      <ChoiceListField
        name="role"
        options={ROLE_OPTIONS.filter(option => !roles.includes(option.value))}
      />
    </FormScreen>
  );
}
