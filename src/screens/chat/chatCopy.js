/** Stands in for a message whose sender's account was erased. */
export const REMOVED_MESSAGE_TEXT = 'Message removed';

/** What a thread is about, by its `ref_type`. */
export const THREAD_SUBJECTS = {
  job: {
    icon: 'toolbox-outline',
    actionLabel: 'View job',
    routeName: 'JobDetail',
    idParam: 'jobId',
  },
  order: {
    icon: 'package-variant-closed',
    actionLabel: 'View order',
    routeName: 'OrderDetail',
    idParam: 'orderId',
  },
};
