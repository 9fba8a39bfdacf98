import { useState } from 'react';

import { AppText, ListRow, RowGroup, Section } from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';
import { describeTask } from './describeTask';

// More would push Home's Report issue button off a 360 × 640 screen.
const COLLAPSED_TASK_COUNT = 3;

export function TaskSection({ tasks }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT);
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Section
      title="Needs you now"
      actionLabel={`Show all ${tasks.length}`}
      onAction={visibleTasks.length < tasks.length ? () => setIsExpanded(true) : undefined}
    >
      <RowGroup>
        {visibleTasks.map(task => (
          <TaskRow key={`${task.kind} ${task.link}`} task={task} />
        ))}
      </RowGroup>
    </Section>
  );
}

function TaskRow({ task }) {
  const openLink = useOpenLink();
  const { icon, tone, action, detail } = describeTask(task);
  return (
    <ListRow icon={icon} tone={tone} title={action} onPress={() => openLink(task.link)}>
      <AppText variant="caption" numberOfLines={1}>
        {task.title}
      </AppText>
      {Boolean(detail) && <AppText variant="label">{detail}</AppText>}
    </ListRow>
  );
}
