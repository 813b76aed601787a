#!/usr/bin/env Rscript
# Writes blocked-two-way-anova.json: reference vectors for two factors with a block.
#
# Usage, from this directory: Rscript generate-blocked-two-way.R <seed> <output_directory>
# Requires: jsonlite, car, emmeans.

source("generate.R")

# cell_means is ordered with factor B varying fastest.
draw_blocked_input <- function(level_counts, block_count, cell_means = rnorm(prod(level_counts)),
                               sd = 0.3, block_sd = 1) {
  levels_a <- paste0("a", seq_len(level_counts[1]))
  levels_b <- paste0("b", seq_len(level_counts[2]))
  rows <- expand.grid(levelB = levels_b, levelA = levels_a, block = paste0("source", seq_len(block_count)),
                      stringsAsFactors = FALSE)
  block_effects <- rep(rnorm(block_count, 0, block_sd), each = prod(level_counts))
  rows$value <- draw_values(nrow(rows), rep(cell_means, block_count) + block_effects, sd)
  list(levelsA = levels_a, levelsB = levels_b, observations = rows[sample(nrow(rows)), ])
}

compute_blocked_two_way_anova <- function(input) {
  rows <- input$observations
  model <- lm(value ~ block + a * b, data.frame(
    value = rows$value, block = factor(rows$block),
    a = factor(rows$levelA, input$levelsA), b = factor(rows$levelB, input$levelsB)
  ))
  table <- car::Anova(model, type = 3)
  cell_means <- emmeans::emmeans(model, ~ b | a, data = model$model)
  effects <- summary(emmeans::contrast(cell_means, "trt.vs.ctrl"), adjust = "none", infer = TRUE, level = CONFIDENCE_LEVEL)
  list(
    factorA = format_anova_term(table, "a"), factorB = format_anova_term(table, "b"),
    interaction = format_anova_term(table, "a:b"), block = format_anova_term(table, "block"),
    residual = format_anova_term(table, "Residuals"),
    simpleEffects = data.frame(
      levelA = as.character(effects$a), levelB = rep(input$levelsB[-1], length(input$levelsA)),
      meanDifference = effects$estimate, standardError = effects$SE, t = effects$t.ratio, df = effects$df,
      p = effects$p.value, pHolm = p.adjust(effects$p.value, "holm"),
      ciLower = effects$lower.CL, ciUpper = effects$upper.CL
    )
  )
}

arguments <- commandArgs(trailingOnly = TRUE)
if (length(arguments) != 2) stop("Usage: Rscript generate-blocked-two-way.R <seed> <output_directory>")
set.seed(as.integer(arguments[1]), kind = "Mersenne-Twister", normal.kind = "Inversion", sample.kind = "Rejection")
write_topic(arguments[2], "blocked-two-way-anova", c(
  "Model: value ~ block + a * b, with every block once in every cell. Type III sums of squares (car::Anova).",
  "simpleEffects (emmeans) compare each level of B with levelsB[0] within each level of A. p and the 95% CI are unadjusted; pHolm treats them as one family."
), list(
  create_case("2x2, 3 blocks", draw_blocked_input(c(2, 2), 3, c(0, 0.5, 0, 2))),
  create_case("2x2, no effect", draw_blocked_input(c(2, 2), 4, rep(0, 4))),
  create_case("2x3, 5 blocks", draw_blocked_input(c(2, 3), 5)),
  create_case("4x2, 3 blocks", draw_blocked_input(c(4, 2), 3)),
  create_case("3x4, 4 blocks", draw_blocked_input(c(3, 4), 4)),
  create_case("large between-block variance", draw_blocked_input(c(2, 2), 6, block_sd = 4)),
  create_case("no between-block variance", draw_blocked_input(c(2, 2), 6, block_sd = 0)),
  create_case("tiny interaction p", draw_blocked_input(c(2, 2), 8, c(0, 0, 0, 4), sd = 0.2))
), compute_blocked_two_way_anova)
