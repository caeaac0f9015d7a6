import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { SPACING } from "../../config/theme/metrics"
import type { CountryMatch } from "../../domain/countries"
import { CountryRow } from "./CountryRow"
import { LetterHeader } from "./LetterHeader"

interface CountryListProps {
    matches: CountryMatch[]
    /** Requires `matches` in alphabetical order. */
    hasLetterSections: boolean
    onSelect: (iso2: string) => void
}

/** A string is the letter of a section header. */
type ListItem = CountryMatch | string

function insertLetters(matches: CountryMatch[]): ListItem[] {
    return matches.flatMap((match, index) => {
        const letter = match.country.name.charAt(0)
        return matches[index - 1]?.country.name.startsWith(letter) ? [match] : [letter, match]
    })
}

export function CountryList({
    matches,
    hasLetterSections,
    onSelect,
}: CountryListProps): ReactElement {
    const listRef = useRef<FlashListRef<ListItem>>(null)
    useScrollToTop(listRef)
    const items: ListItem[] = hasLetterSections ? insertLetters(matches) : matches

    // The best match is first, so new results start at the top.
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [matches])

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={(item) => (typeof item === "string" ? item : item.country.iso2)}
            getItemType={(item) => typeof item}
            stickyHeaderIndices={items.flatMap((item, index) =>
                typeof item === "string" ? [index] : [],
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item, target }) =>
                typeof item === "string" ? (
                    <LetterHeader letter={item} isPinnedCopy={target === "StickyHeader"} />
                ) : (
                    <View style={styles.row}>
                        <CountryRow match={item} onSelect={onSelect} />
                    </View>
                )
            }
        />
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.md },
})
