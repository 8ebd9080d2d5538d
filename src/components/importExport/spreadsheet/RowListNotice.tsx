import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, type NoticeProps } from '../../ui/feedback/Notice';
import { PagedLines } from '../PagedLines';

interface RowListNoticeProps<Row> extends Pick<NoticeProps, 'icon' | 'tone' | 'title' | 'message'> {
  rows: Row[];
  formatRow: (row: Row) => string;
}

/** A notice that lists the spreadsheet rows it concerns. Renders nothing when there are none. */
export function RowListNotice<Row>({
  rows,
  formatRow,
  ...noticeProps
}: RowListNoticeProps<Row>): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Notice
      {...noticeProps}
      detail={
        <View style={styles.rows}>
          <PagedLines items={rows} formatItem={formatRow} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: 2, paddingTop: 6 } });
