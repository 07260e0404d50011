export const DAY_COUNT_CHOICES = [30, 90, 365].map((value) => ({ value, label: `${value} days` }));
