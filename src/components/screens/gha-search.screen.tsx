import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/field";
import { ListPage } from "@/components/ui/page";
import { GhaRow } from "@/components/widgets/pro/gha-row";
import { findAreaNumbers } from "@/domain/search";
import { areasOf } from "@/shared/instances/layers.instance";

export const GhaSearchScreen = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const numbers = areasOf("gha").features.map(
    ({ properties }) => properties.id,
  );
  return (
    <ListPage
      title={t("pro.tools.ghaSearch")}
      items={findAreaNumbers(numbers, query)}
      keyOf={String}
      empty={t("pro.noMatch")}
      renderItem={(item) => <GhaRow number={item} />}
    >
      <Field
        label={t("pro.ghaQuery")}
        value={query}
        onChangeText={setQuery}
        autoFocus
        autoCorrect={false}
      />
    </ListPage>
  );
};
