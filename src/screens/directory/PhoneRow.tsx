import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ListRow } from "../../components/cards/ListRow"
import { PhoneCard } from "../../components/cards/PhoneCard"
import { Icon } from "../../components/typography/Icon"
import { SPACING } from "../../config/theme/metrics"

interface PhoneRowProps {
    name: string
    detail: string
    /** In E.164 format. */
    number: string
    displayNumber: string
    hasDivider?: boolean
}

/** A secondary number. A press expands it into a card with Call and Copy. */
export function PhoneRow({ hasDivider, ...phone }: PhoneRowProps): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false)
    if (isExpanded) {
        return (
            <View style={styles.card}>
                <PhoneCard {...phone} />
            </View>
        )
    }
    return (
        <ListRow
            icon="phone"
            title={phone.displayNumber}
            detail={`${phone.name}\n${phone.detail}`}
            trailing={<Icon name="chevron-down" size={14} color="secondaryText" />}
            hasDivider={hasDivider}
            onPress={() => setIsExpanded(true)}
        />
    )
}

const styles = StyleSheet.create({
    card: { paddingTop: SPACING.sm },
})
